import { createStore } from 'zustand';
import { type PushService, PushTokenError } from '@/services/pushService';
import type { EnvironmentStore } from './environmentStore';
import { type PreferencesStore, selectFollowedTopicIds } from './preferencesStore';
import type { ToastStore } from './toastStore';

export type AlertsProblem = 'permission_denied' | 'no_token' | 'registration_failed' | 'update_failed';

interface AlertsState {
  /** True from turning the toggle on until permission and registration have an outcome. */
  isEnabling: boolean;
  /** True while the server may have an outdated token, topic list or toggle state. */
  hasUnsentChange: boolean;
  problem: AlertsProblem | null;
  /** The order of a tapped alert, until navigation has opened it. */
  openedDocumentNumber: string | null;
  setOpenedDocumentNumber(documentNumber: string | null): void;
  enableAlerts(): Promise<void>;
  disableAlerts(): Promise<void>;
  /** Sends the current token and topics, now or on reconnection. */
  sendChange(): Promise<void>;
  /** Checks the permission, and retries a change that has not reached the server. */
  reconcileRegistration(): Promise<void>;
}

interface Dependencies {
  environment: EnvironmentStore;
  preferences: PreferencesStore;
  toast: ToastStore;
}

export function createAlertsStore(push: PushService, { environment, preferences, toast }: Dependencies) {
  const { updatePreferences } = preferences.getState();
  const { showToast } = toast.getState();
  // Requests run one at a time, so the server always ends with the latest state.
  let requestQueue = Promise.resolve();

  return createStore<AlertsState>((set, get) => {
    async function checkPermission() {
      const isGranted = (await push.getPermission()) === 'granted';
      if (isGranted && get().problem === 'permission_denied') set({ problem: null });
      if (!isGranted && preferences.getState().breakingAlerts) revertToggle('permission_denied');
    }

    function revertToggle(problem: AlertsProblem) {
      updatePreferences({ breakingAlerts: false });
      set({ problem, hasUnsentChange: true });
    }

    async function sendCurrentState() {
      const { breakingAlerts, registration } = preferences.getState();
      if (breakingAlerts) {
        if (registration === 'none') updatePreferences({ registration: 'requested' });
        await push.setTopics(selectFollowedTopicIds(preferences.getState()));
        updatePreferences({ registration: 'confirmed' });
      } else if (registration !== 'none') {
        await push.unregisterInstall();
        updatePreferences({ registration: 'none' });
      }
    }

    async function runReconciliation() {
      try {
        await checkPermission();
        if (!get().hasUnsentChange || !environment.getState().isOnline) return;
        set({ hasUnsentChange: false });
        await sendCurrentState();
        if (get().problem === 'update_failed') set({ problem: null });
      } catch (error) {
        reportFailure(error);
      }
    }

    function reportFailure(error: unknown) {
      const { breakingAlerts, registration } = preferences.getState();
      if (get().isEnabling) {
        revertToggle(error instanceof PushTokenError ? 'no_token' : 'registration_failed');
        return;
      }

      set({ hasUnsentChange: true });
      if (breakingAlerts || registration === 'confirmed') set({ problem: get().problem ?? 'update_failed' });
      if (breakingAlerts && registration !== 'confirmed') {
        showToast({ message: 'Breaking alerts haven’t started yet.', onRetry: get().sendChange });
      }
    }

    return {
      isEnabling: false,
      hasUnsentChange: false,
      problem: null,
      openedDocumentNumber: null,

      setOpenedDocumentNumber: (openedDocumentNumber) => set({ openedDocumentNumber }),

      async enableAlerts() {
        set({ isEnabling: true, problem: null });
        const permission = await push.requestPermission().catch(() => 'denied');
        if (permission === 'granted') {
          updatePreferences({ breakingAlerts: true });
          await get().sendChange();
        } else {
          set({ problem: 'permission_denied' });
        }
        set({ isEnabling: false });
        // A registration whose answer was lost may still have been stored.
        await get().reconcileRegistration();
      },

      disableAlerts() {
        updatePreferences({ breakingAlerts: false });
        return get().sendChange();
      },

      sendChange() {
        set({ hasUnsentChange: true });
        return get().reconcileRegistration();
      },

      reconcileRegistration() {
        requestQueue = requestQueue.then(runReconciliation);
        return requestQueue;
      },
    };
  });
}
