export { SalesReportScreen as default } from '@/features/reports';
