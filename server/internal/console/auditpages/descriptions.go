package auditpages

import (
	"cmp"
	"fmt"
	"strings"

	"tenths/server/internal/apikeys"
	"tenths/server/internal/audit"
	"tenths/server/internal/codes"
	"tenths/server/internal/console"
	"tenths/server/internal/entries"
	"tenths/server/internal/exports"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/people"
	"tenths/server/internal/settings"
	"tenths/server/internal/sso"
)

// details holds the fields of every action's audit.Event.Details.
type details struct {
	codes.Result
	CodeType                       codes.Type
	Number, Name, FileName, Reason string
	EntryIDs                       []string
	BatchNumber, RowCount          int
	Format                         exports.Format
	Differences                    audit.Differences
}

var categories = []struct {
	value, label string
	actions      []audit.Action
}{
	{"", "Everything", nil},
	{"releases", "Releases", []audit.Action{entries.ActionReleased}},
	{"rejections", "Rejections", []audit.Action{entries.ActionRejected}},
	{"exports", "Exports", []audit.Action{exports.ActionCreated, exports.ActionDownloaded}},
	{"codes", "Codes and imports", []audit.Action{
		codes.ActionCodeAdded, codes.ActionCodeChanged, codes.ActionCodeClosed, codes.ActionCodeReopened,
		codes.ActionCodesImported, codes.ActionUTBMSLoaded, codes.ActionGuidelinesChanged, codes.ActionGuidelinesRemoved,
	}},
	{"people", "People", []audit.Action{
		people.ActionAdded, people.ActionChanged, people.ActionDeactivated, people.ActionReactivated,
		people.ActionSignedOut, people.ActionInvitationRequested, people.ActionLinkIssued, passwordlinks.ActionPasswordSet,
		sso.ActionAccountLinked, people.ActionUnlinked,
	}},
	{"settings", "Settings and API keys", []audit.Action{
		settings.ActionFirmCreated, settings.ActionSettingsChanged, apikeys.ActionCreated, apikeys.ActionRevoked,
		sso.ActionProviderSet, sso.ActionProviderRemoved,
	}},
}

// sentenceByAction uses the placeholders that describeEvent replaces.
var sentenceByAction = map[audit.Action]string{
	entries.ActionReleased:           "Released {entries}",
	entries.ActionRejected:           "Rejected {entries}",
	exports.ActionCreated:            "Exported batch {batch} with {rows}",
	exports.ActionDownloaded:         "Downloaded batch {batch}{format}",
	codes.ActionCodeAdded:            "Added {code} {number}",
	codes.ActionCodeChanged:          "Changed {code} {number}",
	codes.ActionCodeClosed:           "Closed {code} {number}",
	codes.ActionCodeReopened:         "Reopened {code} {number}",
	codes.ActionCodesImported:        "Imported {codes} from {source}",
	codes.ActionUTBMSLoaded:          "Loaded the UTBMS set",
	codes.ActionGuidelinesChanged:    "Changed the billing guidelines of client {number}",
	codes.ActionGuidelinesRemoved:    "Removed the billing guidelines of client {number}",
	people.ActionAdded:               "Added {name}",
	people.ActionChanged:             "Changed the profile of {name}",
	people.ActionDeactivated:         "Deactivated {name}",
	people.ActionReactivated:         "Reactivated {name}",
	people.ActionSignedOut:           "Signed {name} out everywhere",
	people.ActionInvitationRequested: "Requested an invitation email for {name}",
	people.ActionLinkIssued:          "Created a set-password link for {name}",
	passwordlinks.ActionPasswordSet:  "Set their password",
	sso.ActionAccountLinked:          "Linked their work account",
	people.ActionUnlinked:            "Unlinked the work account of {name}",
	sso.ActionProviderSet:            "Set up single sign-on",
	sso.ActionProviderRemoved:        "Removed single sign-on",
	settings.ActionFirmCreated:       "Created the firm",
	settings.ActionSettingsChanged:   "Changed the settings",
	apikeys.ActionCreated:            "Created the API key {name}",
	apikeys.ActionRevoked:            "Revoked the API key {name}",
}

var suffixByFormat = map[exports.Format]string{exports.FormatCSV: " as CSV", exports.FormatXLSX: " as XLSX"}

func describeEvent(action audit.Action, details details) string {
	return strings.NewReplacer(
		"{entries}", console.FormatQuantity(len(details.EntryIDs), "entry", "entries"),
		"{rows}", console.FormatQuantity(details.RowCount, "row", "rows"),
		"{batch}", fmt.Sprint(details.BatchNumber),
		"{format}", suffixByFormat[details.Format],
		"{code}", details.CodeType.GetNouns().Singular,
		"{codes}", details.CodeType.GetNouns().Plural,
		"{source}", cmp.Or(details.FileName, "the integration API"),
		"{number}", details.Number,
		"{name}", details.Name,
	).Replace(cmp.Or(sentenceByAction[action], formatIdentifier(string(action))))
}

// formatIdentifier turns "timer_started" into "Timer started".
func formatIdentifier(identifier string) string {
	return console.Capitalize(strings.ReplaceAll(identifier, "_", " "))
}
