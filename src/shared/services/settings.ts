import * as v from 'valibot';
import { newId } from './ids';
import { storedValue } from './keyValue';

const flag = v.fallback(v.boolean(), false);
const instant = v.pipe(v.string(), v.isoTimestamp());
const orNull = <T>(schema: v.GenericSchema<unknown, T>) => v.fallback(v.nullable(schema), null);

/** A field that is missing or damaged takes its default, and costs no other field its value. */
const schema = v.object({
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  deviceId: v.fallback(v.string(), ''),
  catalogVersion: orNull(v.string()),
  premiumActive: flag,
  premiumCheckedAt: v.fallback(instant, new Date(0).toISOString()),
  /** First-launch setup has been finished or skipped. */
  setupDone: flag,
  profitHidden: flag,
  /** When a file that holds every record last left the device. */
  lastExportAt: orNull(instant),
  /** The stamps in that file that were later than it. */
  exportedAhead: v.fallback(v.array(v.string()), []),
  /** By device id: the time up to which an imported file held that device's records. */
  importedUpTo: v.fallback(v.record(v.string(), instant), {}),
  /** A spare of the currency in the ledger's header. */
  currency: orNull(v.object({ code: v.string(), digits: v.number() })),
  damagedLinesReported: v.fallback(v.number(), 0),
  /** The seller has said that no record is missing for this many damaged lines. */
  damagedLinesSettled: v.fallback(v.number(), 0),
  /** How "Add cards to inventory" was last left. */
  addToInventory: v.fallback(v.object({ buyin: flag, tradein: flag }), {
    buyin: false,
    tradein: false,
  }),
  /** Only until a launch has made records of them. Format 2 kept them here. */
  pinnedIds: v.fallback(v.optional(v.array(v.string())), undefined),
  ownRate: v.fallback(v.optional(v.number()), undefined),
});

export type Settings = v.InferOutput<typeof schema>;
export type AppearanceChoice = Settings['appearance'];

export const defaultSettings: Settings = v.parse(schema, {});

const check = (stored: unknown) => v.parse(schema, stored);

// Stored twice, because losing Premium where there is no signal would stop the register.
const row = storedValue('settings', {
  check,
  whenDamaged: 'The stored settings were damaged, so check them in More. Your records are intact',
});
const spare = storedValue('spareSettings', { check });

export async function saveSettings(settings: Settings): Promise<void> {
  await row.write(settings);
  await spare.write(settings).catch(() => undefined);
}

export async function loadSettings(): Promise<Settings> {
  const stored = await row.read();
  if (stored?.deviceId) return stored;
  const found = stored ?? (await spare.read()) ?? defaultSettings;
  const settings = { ...found, deviceId: found.deviceId || newId() };
  // On a full disk the records still open, and the next change of a setting stores these.
  await saveSettings(settings).catch(() => undefined);
  return settings;
}
