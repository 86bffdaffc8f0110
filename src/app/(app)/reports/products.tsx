export { ProductReportScreen as default } from '@/features/reports';
