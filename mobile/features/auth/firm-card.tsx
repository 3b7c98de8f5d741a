import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ListGroup } from '@/components/data/list-group'
import { ListRow } from '@/components/data/list-row'
import { Icon } from '@/components/ui/icon'

interface FirmCardProps {
  firmName: string
  subtitle: string
  statusIcon?: ReactElement
}

export function FirmCard({ firmName, subtitle, statusIcon }: FirmCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
            <Icon name="business-outline" size={18} color="link" />
          </View>
        }
        title={firmName}
        subtitle={subtitle}
        value={statusIcon}
      />
    </ListGroup>
  )
}
