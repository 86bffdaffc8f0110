import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';

export type ViewInstance = ComponentRef<typeof View>;

/** Each field error reports its view after a submission, and the form scrolls to the topmost. */
export const ReportErrorViewContext = createContext<((view: ViewInstance) => void) | null>(null);
