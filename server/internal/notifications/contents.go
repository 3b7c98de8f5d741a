package notifications

import (
	"fmt"
	"strconv"

	"tenths/server/internal/firms"
	"tenths/server/internal/mail"
	"tenths/server/internal/overview"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

func buildInvitation(firm firms.Firm, user users.User, linkURL string) *mail.Content {
	content := buildInvitationBase(firm, user, "Choose a password, then open the Tenths app and sign in with these details.")
	content.Link = &mail.Link{Label: "Set your password", URL: linkURL}
	content.Note = "The link works once and expires in 7 days. Don’t forward it."
	if firm.SSOEnabled {
		content.Note += " You can also skip the password and use your firm’s single sign-on."
	}
	return content
}

func buildSSOInvitation(firm firms.Firm, user users.User) *mail.Content {
	content := buildInvitationBase(firm, user, "Open the Tenths app, enter the firm identifier and continue with single sign-on.")
	content.Note = "You sign in with your usual work account, so there is no password to set."
	return content
}

func buildInvitationBase(firm firms.Firm, user users.User, instructions string) *mail.Content {
	return &mail.Content{
		Subject: firm.Name + " invited you to Tenths",
		Heading: "Welcome to Tenths",
		Summary: firm.Name + " uses Tenths to record time and expenses. " + instructions,
		Details: []mail.Detail{{Label: "Firm identifier", Value: firm.ID}, {Label: "Email", Value: user.Email}},
	}
}

func buildPasswordReset(firm firms.Firm, linkURL string) *mail.Content {
	return &mail.Content{
		Subject: "Reset your Tenths password",
		Heading: "Reset your password",
		Summary: "Someone asked to reset the password of your " + firm.Name + " account. Setting a new one signs you out everywhere. " +
			"Entries on your phone are kept.",
		Link: &mail.Link{Label: "Set a new password", URL: linkURL},
		Note: "The link works once and expires in 1 hour. If you didn’t ask for it, ignore this email: your password stays the same.",
	}
}

// buildRejectionNotice omits the reason, which is free text and can name a client or matter.
func buildRejectionNotice(notice rejectionNotice) *mail.Content {
	content := &mail.Content{
		Heading: "1 entry was rejected",
		Summary: "Your firm returned an entry for correction. Open Tenths to read the reason, then correct it and release it again.",
		Note:    "In the app, tap Fix at the top of Today.",
	}
	if entryCount := notice.TimeEntryCount + notice.ExpenseCount; entryCount > 1 {
		content.Heading = fmt.Sprintf("%d entries were rejected", entryCount)
		content.Summary = "Your firm returned some entries for correction. Open Tenths to read the reason, then correct them and release them again."
	}
	content.Subject = content.Heading
	content.Details = appendCount(content.Details, "Time entries", notice.TimeEntryCount)
	content.Details = appendCount(content.Details, "Expenses", notice.ExpenseCount)
	content.Details = append(content.Details, mail.Detail{Label: "Dated", Value: formatPeriod(notice.WorkDates)})
	return content
}

func buildReminder(reminder reminder) *mail.Content {
	content := &mail.Content{
		Subject: "You have entries to release",
		Summary: "Some of your entries are more than a week old and haven’t been released. Your firm can’t bill them until they are.",
		Note:    "In the app, go to Entries to release them.",
	}
	if reminder.ShortDayCount > 0 {
		content.Subject = "Time is missing from last week"
		content.Summary = "You didn’t reach your daily goal on every working day. Open Tenths and add the rest while you still remember it."
		content.Note = "If you were away, mark those days as days off in the app."
		content.Details = []mail.Detail{
			{Label: "Week", Value: formatPeriod(reminder.Week)},
			{Label: "Missing time", Value: rules.FormatHours(reminder.MissingMinutes) + " h"},
		}
	}
	content.Heading = content.Subject
	content.Details = appendCount(content.Details, "Days below your goal", reminder.ShortDayCount)
	content.Details = appendCount(content.Details, "Older entries not released", reminder.OldDraftCount)
	return content
}

// appendCount adds no row for a count of zero.
func appendCount(details []mail.Detail, label string, count int) []mail.Detail {
	if count == 0 {
		return details
	}
	return append(details, mail.Detail{Label: label, Value: strconv.Itoa(count)})
}

func formatPeriod(period overview.Period) string {
	const layout = "2 Jan 2006"
	switch {
	case period.From.Equal(period.To):
		return period.To.Format(layout)
	case period.From.Year() == period.To.Year():
		return period.From.Format("2 Jan") + " – " + period.To.Format(layout)
	default:
		return period.From.Format(layout) + " – " + period.To.Format(layout)
	}
}
