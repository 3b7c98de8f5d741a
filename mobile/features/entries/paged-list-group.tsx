import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ListGroup } from '@/components/data/list-group'
import { Button } from '@/components/ui/button'

const PAGE_SIZE = 25

/** Mounts its rows a page at a time, for a sheet that sizes to its content and cannot virtualise. */
export function PagedListGroup({ children }: { children: ReactElement[] }): ReactElement {
  const { t } = useTranslation('entries')
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const hiddenCount = children.length - visibleCount

  return (
    <View className="gap-2">
      <ListGroup>{children.slice(0, visibleCount)}</ListGroup>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  )
}
