package billingpages

import (
	"fmt"

	"tenths/server/internal/overview"
)

const (
	minutesPerHour       = 60
	maxGridIntervalCount = 5
	// barWidthRatio is the proportion of a day's width that its bar fills.
	barWidthRatio = 0.64
)

// fraction is a length relative to the plot. Relative lengths resize the bars but not the text.
type fraction float64

func (f fraction) String() string {
	return fmt.Sprintf("%.2f%%", float64(f)*100)
}

// chart is the geometry of the released hours by day.
type chart struct {
	Minutes         int
	BillableMinutes int
	Bars            []bar
	GridLines       []gridLine
}

type bar struct {
	overview.Day
	DayX, DayWidth            fraction
	X, CenterX, Width         fraction
	Y, Height                 fraction
	BillableY, BillableHeight fraction
}

type gridLine struct {
	Hours int
	Y     fraction
}

func buildChart(days []overview.Day) chart {
	var result chart
	maxMinutes := minutesPerHour
	for _, day := range days {
		result.Minutes += day.Minutes
		result.BillableMinutes += day.BillableMinutes
		maxMinutes = max(maxMinutes, day.Minutes)
	}

	stepMinutes := calculateGridStep(maxMinutes)
	axisMinutes := (maxMinutes + stepMinutes - 1) / stepMinutes * stepMinutes
	scaleMinutes := func(minutes int) fraction { return fraction(minutes) / fraction(axisMinutes) }
	for minutes := 0; minutes <= axisMinutes; minutes += stepMinutes {
		result.GridLines = append(result.GridLines, gridLine{Hours: minutes / minutesPerHour, Y: 1 - scaleMinutes(minutes)})
	}

	dayWidth := 1 / fraction(len(days))
	for index, day := range days {
		centerX, width := (fraction(index)+0.5)*dayWidth, dayWidth*barWidthRatio
		height, billableHeight := scaleMinutes(day.Minutes), scaleMinutes(day.BillableMinutes)
		result.Bars = append(result.Bars, bar{
			Day: day, DayX: centerX - dayWidth/2, DayWidth: dayWidth,
			X: centerX - width/2, CenterX: centerX, Width: width,
			Y: 1 - height, Height: height, BillableY: 1 - billableHeight, BillableHeight: billableHeight,
		})
	}
	return result
}

// calculateGridStep returns, in minutes, the smallest of 1, 2, 5, 10, 20… hours that covers maxMinutes
// in maxGridIntervalCount steps.
func calculateGridStep(maxMinutes int) int {
	for magnitude := minutesPerHour; ; magnitude *= 10 {
		for _, factor := range []int{1, 2, 5} {
			if factor*magnitude*maxGridIntervalCount >= maxMinutes {
				return factor * magnitude
			}
		}
	}
}
