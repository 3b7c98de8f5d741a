import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { LinkButton } from '@/components/ui/link-button'
import { SwitchRow } from '@/components/ui/switch-row'
import { useObservable } from '@/lib/use-observable'
import type { FakeDevicePolicy } from './fake-device-policy'

/** Switches the fake's results. It takes its own space below the app, so it covers nothing. */
export function DevicePolicyPanel({
  devicePolicy,
}: {
  devicePolicy: FakeDevicePolicy
}): ReactElement | null {
  const results = useObservable(devicePolicy.results)
  const isOpen = useObservable(devicePolicy.isPanelOpen)
  if (!results) return null

  return (
    <View className="border-t border-border bg-surface px-4">
      <SafeAreaView edges={['bottom']}>
        <View className="py-3">
          <LinkButton
            label="Simulated phone settings"
            size="small"
            color="muted"
            onPress={() => devicePolicy.isPanelOpen.setSnapshot(!isOpen)}
          />
        </View>
        {isOpen && (
          <>
            {devicePolicy.isAdminSupported && (
              <SwitchRow
                label="Administrator active"
                value={results.isAdminActive}
                onValueChange={(isAdminActive) => devicePolicy.updateResults({ isAdminActive })}
              />
            )}
            <SwitchRow
              label="Storage encrypted"
              value={results.isStorageEncrypted}
              onValueChange={(isStorageEncrypted) =>
                devicePolicy.updateResults({ isStorageEncrypted })
              }
            />
            <SwitchRow
              label="PIN set"
              value={results.isPinSet}
              onValueChange={(isPinSet) => devicePolicy.updateResults({ isPinSet })}
            />
          </>
        )}
      </SafeAreaView>
    </View>
  )
}
