import { useLocalSearchParams, useNavigation } from 'expo-router'
import type { BottomTabNavigationProp } from 'expo-router/js-tabs'
import { useEffect, useRef } from 'react'
import { useToday } from '@/lib/use-today'
import { isWorkDate, type WorkDate } from '@/lib/work-date'

type TodayParams = { date?: string }

interface SelectedDate {
  date: WorkDate
  selectDate(date: WorkDate): void
}

/** The date that Today shows: the route's `date` param, or else the current date. */
export function useSelectedDate(): SelectedDate {
  const params = useLocalSearchParams<TodayParams>()
  // Unlike `router.setParams`, this targets Today even while another screen has the focus.
  const navigation = useNavigation<BottomTabNavigationProp<{ index: TodayParams }>>()
  const today = useToday()
  const previousTodayRef = useRef(today)

  // The tab is labelled Today, but its default action would restore the selected date.
  useEffect(() => {
    if (params.date === undefined) return undefined
    return navigation.addListener('tabPress', (event) => {
      event.preventDefault()
      navigation.jumpTo('index', { date: undefined })
    })
  }, [navigation, params.date])

  // Clears the `date` param when `today` changes, so that new entries default to the current date.
  useEffect(() => {
    if (previousTodayRef.current === today) return
    previousTodayRef.current = today
    navigation.setParams({ date: undefined })
  }, [navigation, today])

  return {
    date: isWorkDate(params.date) ? params.date : today,
    selectDate: (date) => navigation.setParams({ date: date === today ? undefined : date }),
  }
}
