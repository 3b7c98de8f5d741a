package seed

import (
	"time"

	"tenths/server/api"
)

// entryTemplate is a time entry or, if it has an expenseCode, an expense. It is released unless isDraft.
type entryTemplate struct {
	matter, task, activity string
	minutes                int
	narrative              string

	expenseCode, quantity, unitRate string

	isDraft      bool
	rejectReason string
	warnings     []api.WarningType
}

func newTimeEntry(matter, task, activity string, minutes int, narrative string) entryTemplate {
	return entryTemplate{matter: matter, task: task, activity: activity, minutes: minutes, narrative: narrative}
}

func newExpense(matter, expenseCode, quantity, unitRate, description string) entryTemplate {
	return entryTemplate{matter: matter, expenseCode: expenseCode, quantity: quantity, unitRate: unitRate, narrative: description}
}

func (t entryTemplate) asDraft() entryTemplate {
	t.isDraft = true
	return t
}

func (t entryTemplate) asRejected(reason string) entryTemplate {
	t.rejectReason = reason
	return t
}

func (t entryTemplate) withWarnings(warnings ...api.WarningType) entryTemplate {
	t.warnings = warnings
	return t
}

var todayTemplates = []entryTemplate{
	newTimeEntry(patentAppeal, "L520", "A103", 132, "Revise reply brief on claim construction"),
	newTimeEntry(seriesB, "L120", "A106", 36, "Call with general counsel on closing terms").asDraft(),
	newTimeEntry(harbourLease, "L330", "A101", 144, "Prepare outline for site manager deposition").asDraft(),
}

// dayOffIndex is the element of weekdayTemplates that the timekeeper's preferences mark as a day off.
const dayOffIndex = 10

// weekdayTemplates holds the weekdays before today, latest first.
var weekdayTemplates = [][]entryTemplate{
	{
		newTimeEntry(harbourLease, "L320", "A104", 222, "Review landlord’s first document production"),
		newTimeEntry(patentAppeal, "L520", "A103", 204, "Draft reply brief section on prosecution history"),
		newTimeEntry(seriesB, "L120", "A106", 24, "Call with client").asRejected("Name the subject of the call"),
		newExpense(patentAppeal, "E107", "3", "12.50", "Courier, bound briefs to the court").asDraft(),
	},
	{
		newTimeEntry(supplyArbitration, "L130", "A108", 78, "Meet metallurgy expert on tolerance test results"),
		newTimeEntry(depotLease, "L120", "A103", 168, "Revise rent review and break clauses"),
	},
	{
		newTimeEntry(delayClaim, "L210", "A103", 258, "Draft particulars of claim for weather delay"),
		newTimeEntry(seriesB, "L120", "A104", 186, "Review investor comments on share purchase agreement"),
		newTimeEntry(businessDevelopment, "", "", 60, "Prepare client seminar on commercial leases"),
	},
	{
		newTimeEntry(harbourLease, "L350", "A103", 276, "Draft motion to compel; call with client on missing records").
			withWarnings(api.WarningTypeBlockBilling),
		newTimeEntry(fleetLease, "L120", "A104", 192, "Analyse lender’s term sheet for tractor units"),
		newExpense(harbourLease, "E109", "34", "0.655", "Mileage to harbour site inspection"),
	},
	{
		newTimeEntry(patentAppeal, "L520", "A102", 288, "Research standard of review for claim construction"),
		newTimeEntry(seriesB, "L120", "A103", 162, "Draft disclosure schedule on intellectual property"),
	},
	{
		newTimeEntry(supplyArbitration, "L410", "A103", 318, "Draft witness statement of plant manager"),
		newTimeEntry(harbourLease, "L310", "A103", 210, "Draft responses to second set of interrogatories"),
	},
	{
		newTimeEntry(harbourLease, "L230", "A109", 150, "Attend case management conference on discovery schedule"),
		newTimeEntry(delayClaim, "L110", "A104", 312, "Review site diaries for critical path delays"),
		newExpense(delayClaim, "E101", "420", "0.15", "Copies of site diaries for expert"),
	},
	{},
	{
		newTimeEntry(patentAppeal, "L520", "A104", 294, "Analyse appellee’s brief and cited authorities"),
		newTimeEntry(depotLease, "L120", "A107", 186, "Negotiate service charge cap with landlord’s counsel"),
	},
	{
		newTimeEntry(seriesB, "L120", "A103", 270, "Draft amended certificate of incorporation"),
		newTimeEntry(fleetLease, "L120", "A103", 186, "Draft master lease schedule for trailers"),
	},
	dayOffIndex: {},
	{
		newTimeEntry(supplyArbitration, "L210", "A103", 366, "Draft statement of defence and counterclaim"),
		newTimeEntry(harbourLease, "L110", "A106", 180, "Interview operations director on berth access"),
	},
	{
		newTimeEntry(patentAppeal, "L510", "A103", 132, "Draft motion for extension of time to reply"),
		newTimeEntry(delayClaim, "L160", "A109", 318, "Attend mediation on liquidated damages"),
		newExpense(patentAppeal, "E112", "1", "605.00", "Appeal docketing fee"),
	},
	{
		newTimeEntry(harbourLease, "L120", "A102", 264, "Research landlord’s duty to dredge under the lease"),
		newTimeEntry(seriesB, "L120", "A104", 228, "Review capitalisation table and option grants"),
	},
	{
		newTimeEntry(depotLease, "L120", "A104", 204, "Review existing lease and renewal notice"),
		newTimeEntry(supplyArbitration, "L320", "A104", 270, "Review purchase orders and inspection reports"),
	},
}

// listPastWeekdays returns the day of each element of weekdayTemplates.
func listPastWeekdays(now time.Time) []time.Time {
	var days []time.Time
	for day := now.AddDate(0, 0, -1); len(days) < len(weekdayTemplates); day = day.AddDate(0, 0, -1) {
		if day.Weekday() != time.Saturday && day.Weekday() != time.Sunday {
			days = append(days, day)
		}
	}
	return days
}
