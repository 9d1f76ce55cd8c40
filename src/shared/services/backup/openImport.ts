import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { looksLikeStockList } from '../../ledger/exchange/stockList/reading/table';
import { streamOf, wholeOf, type ByteStream } from '../sync/byteStream';
import { refuseOver } from '../sync/sizeLimit';
import type { ByteSource } from '../sync/transfer.types';
import { openBackup, type BackupPictures } from './readBackup';
import { isZip } from './zipReader';

const START_BYTES = 64 * 1024;

/** A file for Import cards, chosen under Sync. */
export class StockListChosen extends InvalidExport {}

/** Tells an export from a backup by its first bytes, since a mail or chat app may rename it. */
export async function openImport(
  file: ByteSource,
): Promise<{ records: ByteStream; pictures?: BackupPictures }> {
  refuseOver('file', file.size, 'This file is');
  const start = await wholeOf(streamOf(file, 0, START_BYTES));
  if (isZip(start)) return openBackup(file);
  if (looksLikeStockList(start)) throw new StockListChosen('It is a list of cards');
  refuseOver('export', file.size, 'This file is');
  return { records: streamOf(file) };
}
