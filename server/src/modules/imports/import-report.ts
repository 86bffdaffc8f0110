import type { Rejection } from './rejections.ts';
import { type ImportReport, MAX_LISTED_REJECTION_COUNT } from './schemas.ts';

export function createEmptyReport(): ImportReport {
  return {
    layout: null,
    progress: 0,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    rejectedCount: 0,
    skippedRowCount: 0,
    totalAmount: 0,
    firstDate: null,
    lastDate: null,
    ignoredColumns: [],
    fileRejection: null,
    rejections: [],
  };
}

export function countRecords(report: ImportReport): number {
  return report.createdCount + report.updatedCount + report.unchangedCount + report.rejectedCount;
}

export function addRejections(report: ImportReport, rejections: Rejection[]): void {
  report.rejectedCount += rejections.length;
  report.rejections = [...report.rejections, ...rejections]
    .sort((left, right) => (left.row ?? 0) - (right.row ?? 0))
    .slice(0, MAX_LISTED_REJECTION_COUNT);
}

export function extendDateRange(report: ImportReport, date: string): void {
  if (report.firstDate === null || date < report.firstDate) report.firstDate = date;
  if (report.lastDate === null || date > report.lastDate) report.lastDate = date;
}
