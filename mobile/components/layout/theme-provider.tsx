import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useColors, useIsDark } from '@/lib/theme'

/** Applies the palette to what the router draws: screen backgrounds and the tab bar. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors()
  const isDark = useIsDark()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [colors, isDark],
  )

  return (
    <NavigationThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </NavigationThemeProvider>
  )
}
