package settingspages

import (
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/shopspring/decimal"

	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
	"tenths/server/internal/settings"
	"tenths/server/internal/users"
)

// Hours are stored as numeric(4, 2).
const (
	hoursDigitCount = 2
	hoursScale      = 2
)

var settingsPage = console.MustParsePage(templateFiles, nil, "templates/settings.gohtml")

type settingsView struct {
	Firm          firms.Firm
	Form          console.Form
	Tabs          []console.Tab
	DayOptions    []console.Option
	IsMailEnabled bool
}

func (h Handler) showSettings(c *gin.Context) {
	firm := console.GetFirm(c)
	form := console.NewForm(url.Values{
		"firmName":        {firm.Name},
		"currency":        {firm.Currency},
		"timeZone":        {firm.TimeZone},
		"roundingMinutes": {strconv.Itoa(firm.RoundingMinutes)},
		"minEntryHours":   {firm.MinEntryHours.String()},
		"maxDayHours":     {firm.MaxDayHours.String()},
		"dailyGoal":       {rules.FormatHours(firm.DailyGoalMinutes)},
		"lockDate":        {settings.FormatLockDate(firm)},
	})
	form.SetChecked("narrativeRequired", firm.NarrativeRequired)
	form.SetChecked("requirePin", firm.RequirePIN)
	form.SetChecked("requireEncryption", firm.RequireEncryption)
	form.SetChecked("weeklyReminder", firm.WeeklyReminderEnabled)
	form.SetChecked("passwordsDisabled", firm.PasswordsDisabled)
	for _, day := range firm.WorkingDays {
		form.Add("workingDays", strconv.Itoa(day))
	}
	h.renderSettings(c, form)
}

func (h Handler) submitSettings(c *gin.Context) error {
	form := console.ReadForm(c)
	err := h.Editor.UpdateFirm(c.Request.Context(), console.GetAuthor(c), func(firm *firms.Firm) error {
		applyForm(form, firm)
		applySignInPolicy(form, firm, auth.GetPrincipal(c.Request.Context()).User)
		// Validated here too, so that unreadable and out-of-range values are reported together.
		form.AddErrors(settings.ValidateFirm(*firm))
		return form.Errors.ToError()
	})
	if form.AddErrors(err) {
		h.renderSettings(c, form)
		return nil
	}
	if err != nil {
		return err
	}
	h.warnAboutLockedDrafts(c, form.ReadWorkDate("lockDate"))
	console.Redirect(c, settingsPath, "Saved the settings.")
	return nil
}

func applyForm(form console.Form, firm *firms.Firm) {
	firm.Name = form.Get("firmName")
	firm.Currency = strings.ToUpper(form.Get("currency"))
	firm.TimeZone = form.Get("timeZone")
	firm.RoundingMinutes = form.GetInteger("roundingMinutes")
	firm.NarrativeRequired = form.Has("narrativeRequired")
	firm.RequirePIN = form.Has("requirePin")
	firm.RequireEncryption = form.Has("requireEncryption")
	firm.WeeklyReminderEnabled = form.Has("weeklyReminder")
	if hours, isValid := readHours(form, "minEntryHours"); isValid {
		firm.MinEntryHours = hours
	}
	if hours, isValid := readHours(form, "maxDayHours"); isValid {
		firm.MaxDayHours = hours
	}
	if hours, isValid := readHours(form, "dailyGoal"); isValid {
		firm.DailyGoalMinutes = rules.ConvertToMinutes(hours)
	}
	firm.WorkingDays = readWorkingDays(form)
	firm.LockDate = form.ReadWorkDate("lockDate")
}

// applySignInPolicy lets only an administrator who has used single sign-on turn passwords off, which
// proves that the console stays reachable.
func applySignInPolicy(form console.Form, firm *firms.Firm, administrator users.User) {
	isRequested := form.Has("passwordsDisabled")
	form.Errors.Check(!isRequested || firm.PasswordsDisabled || firm.SSOEnabled && administrator.SSOSubject != nil,
		"passwordsDisabled", "Sign in once with single sign-on first, so that you can’t be locked out.")
	firm.PasswordsDisabled = isRequested
}

func readHours(form console.Form, name string) (hours decimal.Decimal, isValid bool) {
	text := form.GetDecimal(name)
	if rules.CheckDecimal(&text, hoursDigitCount) != nil {
		form.Errors.Add(name, "Enter hours such as 7.5, up to 24.")
		return decimal.Zero, false
	}
	return decimal.RequireFromString(text).Round(hoursScale), true
}

func readWorkingDays(form console.Form) []int {
	var days []int
	for day := 1; day <= settings.DaysPerWeek; day++ {
		if slices.Contains(form.Values["workingDays"], strconv.Itoa(day)) {
			days = append(days, day)
		}
	}
	return days
}

func (h Handler) renderSettings(c *gin.Context, form console.Form) {
	view := settingsView{Firm: console.GetFirm(c), Form: form, Tabs: buildTabs(settingsPath), IsMailEnabled: h.IsMailEnabled}
	for day := 1; day <= settings.DaysPerWeek; day++ {
		view.DayOptions = append(view.DayOptions, console.Option{Value: strconv.Itoa(day), Label: settings.FormatWeekday(day)})
	}
	settingsPage.Render(c, form.GetStatus(), view)
}
