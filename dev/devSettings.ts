import { Platform } from 'react-native';
import * as v from 'valibot';
import { FAULTS } from './fakes/injectFault';
import { SCENARIO_NAMES } from './scenarios';

/** The settings that the menu offers. The first option of each is the default. */
export const MENU_OPTIONS = {
  scenario: ['server', ...SCENARIO_NAMES],
  fault: FAULTS,
  connection: ['device', 'offline'],
  permission: ['granted', 'denied'],
} as const;

const settingsSchema = v.object({
  scenario: v.optional(v.picklist(MENU_OPTIONS.scenario), 'server'),
  fault: v.optional(v.picklist(MENU_OPTIONS.fault), 'none'),
  connection: v.optional(v.picklist(MENU_OPTIONS.connection), 'device'),
  permission: v.optional(v.picklist(MENU_OPTIONS.permission), 'granted'),
  apiPort: v.optional(v.pipe(v.string(), v.digits())),
  fontScale: v.optional(v.pipe(v.string(), v.decimal(), v.transform(Number)), '1'),
  /** Stops the clock at an ISO 8601 instant. */
  now: v.optional(v.string()),
});

export type DevSettings = v.InferOutput<typeof settingsSchema>;

/** The browser preview takes its settings from the address, as in `?scenario=january&fault=delay`. */
export function readInitialSettings(): DevSettings {
  const search = Platform.OS === 'web' ? window.location.search : '';
  return v.parse(settingsSchema, Object.fromEntries(new URLSearchParams(search)));
}
