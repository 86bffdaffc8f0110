import { stat } from 'node:fs/promises';
import path from 'node:path';
import { Command, Option } from 'commander';
import { pick } from 'es-toolkit/object';
import type { StoreContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { importCsv } from '../modules/imports/import-csv.ts';
import {
  type Conventions,
  dateOrderSchema,
  decimalSeparatorSchema,
  entityTypeSchema,
  type ImportRequest,
  type ImportRun,
} from '../modules/imports/schemas.ts';
import { OperatorError } from '../operator-error.ts';
import { runStoreCommand, slugOption } from './store-option.ts';

type ImportOptions = Conventions & Pick<ImportRequest, 'entityType' | 'dryRun'>;

const SUMMARY_FIELDS = [
  'status',
  'layout',
  'createdCount',
  'updatedCount',
  'unchangedCount',
  'rejectedCount',
  'skippedRowCount',
  'totalAmount',
  'firstDate',
  'lastDate',
] as const;

export const importCsvCommand = new Command('import-csv')
  .description('import all records of a CSV file, or none and exit with 1 if any is rejected')
  .argument('<file>', 'the path of a UTF-8 CSV file')
  .addOption(slugOption)
  .addOption(
    new Option('--entity-type <type>', 'what the file holds')
      .choices(entityTypeSchema.options)
      .makeOptionMandatory(),
  )
  .option('--dry-run', 'report the outcome and store nothing')
  .addOption(
    new Option('--date-order <order>', 'how to read 03/04/2025').choices(dateOrderSchema.options),
  )
  .addOption(
    new Option('--decimal-separator <separator>', 'how to read 1,234').choices(
      decimalSeparatorSchema.options,
    ),
  )
  .action((filePath: string, { slug, ...options }: ImportOptions & { slug: string }) =>
    runStoreCommand(slug, async (context) => {
      // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
      const run = await importFile(
        context,
        path.resolve(process.env.INIT_CWD ?? '', filePath),
        options,
      );
      printRun(run);
      if (run.status === 'rejected') process.exitCode = 1;
    }),
  );

async function importFile(
  context: StoreContext,
  filePath: string,
  options: ImportOptions,
): Promise<ImportRun> {
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`No file exists at path=${filePath}`);
  try {
    const file = { path: filePath, size: stats.size };
    return await importCsv(context, { ...options, file, name: path.basename(filePath) });
  } catch (error) {
    throw error instanceof ApiError ? new OperatorError(error.message, { cause: error }) : error;
  }
}

function printRun(run: ImportRun): void {
  if (run.fileRejection) {
    console.error(run.fileRejection.message);
    return;
  }
  for (const { message } of run.rejections) console.error(message);
  if (run.ignoredColumns.length > 0)
    console.error(`ignoredColumns=${JSON.stringify(run.ignoredColumns)}`);
  const summary = Object.entries(pick(run, SUMMARY_FIELDS)).filter(([, value]) => value !== null);
  console.log(summary.map(([name, value]) => `${name}=${String(value)}`).join(' '));
}
