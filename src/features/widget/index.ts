export { useWidgetSync } from './hooks/useWidgetSync';
export { clearWidget, refreshWidget } from './updateWidget';
