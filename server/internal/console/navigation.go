package console

import "strings"

type navigationGroup struct {
	Label string
	Links []navigationLink
}

type navigationLink struct {
	Label, Path, Icon string
}

var navigation = []navigationGroup{
	{"Billing", []navigationLink{
		{"Overview", BasePath, "overview"},
		{"Review", BasePath + "/review", "review"},
		{"Export", BasePath + "/exports", "download"},
	}},
	{"Firm", []navigationLink{
		{"Codes", BasePath + "/codes", "codes"},
		{"People", BasePath + "/people", "people"},
		{"Settings", BasePath + "/settings", "settings"},
		{"API keys", BasePath + "/api-keys", "key"},
		{"Audit log", BasePath + "/audit", "audit"},
	}},
}

// ContainsPath reports whether the page at path belongs to the link's section.
func (l navigationLink) ContainsPath(path string) bool {
	return path == l.Path || l.Path != BasePath && strings.HasPrefix(path, l.Path+"/")
}
