import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppRoot } from '@/AppRoot';
import { DevMenu } from './DevMenu';
import { createDevServices } from './devServices';
import { readInitialSettings } from './devSettings';

/** The app with stand-ins. A change in the menu relaunches it. */
export function DevApp() {
  const [settings, setSettings] = useState(readInitialSettings);
  const services = useMemo(() => createDevServices(settings), [settings]);

  async function openAlert() {
    const [newestOrder] = (await services.api.fetchOrderPage({})).orders;
    if (newestOrder)
      services.pushDevice.emitBreaking({ kind: 'opened', documentNumber: newestOrder.documentNumber });
  }

  return (
    <View style={{ flex: 1 }}>
      <AppRoot key={JSON.stringify(settings)} services={services} />
      <DevMenu settings={settings} onChange={setSettings} onOpenAlert={openAlert} />
    </View>
  );
}
