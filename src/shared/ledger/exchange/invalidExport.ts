import { Refusal } from '../../utils/refusal';

/** A damaged or foreign file. Its message is the cause. */
export class InvalidExport extends Refusal {}
