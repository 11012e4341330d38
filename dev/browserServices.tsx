import * as indexedDb from 'idb-keyval';
import { nativeDevice } from '@/services/nativeDevice';
import type { DatePickerProps, Services } from '@/services/services';
import { useTheme } from '@/theme/ThemeContext';

/** Stand-ins for what the browser preview lacks. */
export function createBrowserServices(
  fontScale: number,
): Pick<Services, 'cacheStorage' | 'device' | 'DatePicker'> {
  // Takes effect in the browser's phone emulation.
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);

  return {
    cacheStorage: {
      getItem: async (key) => (await indexedDb.get<string>(key)) ?? null,
      setItem: indexedDb.set,
      removeItem: indexedDb.del,
      getAllKeys: indexedDb.keys<string>,
    },
    device: {
      ...nativeDevice,
      getFontScale: () => fontScale,
      shareLink: async (title, url) => window.alert(`Share sheet\n\n${title}\n${url}`),
      openSystemSettings: async () => window.alert('The phone’s settings would open here.'),
      playSelectionHaptic: () => {},
      setNativeAppearance: () => {},
    },
    DatePicker: BrowserDatePicker,
  };
}

function BrowserDatePicker({ accessibilityLabel, value, minDate, maxDate, onChange }: DatePickerProps) {
  const { name, colors } = useTheme();

  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme: name,
        color: colors.text,
        background: colors.fill,
        border: 0,
        borderRadius: 8,
        padding: 9,
        font: 'inherit',
      }}
    />
  );
}
