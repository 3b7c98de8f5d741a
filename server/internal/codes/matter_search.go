package codes

import (
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"
)

const maxSearchTokenCount = 10

var searchTokenPattern = regexp.MustCompile(`[\pL\pN]+`)

// The subquery lets PostgreSQL filter the matters before it joins their clients.
const matterTokenCondition = `stored.search_text LIKE lower(@pattern) OR client_id IN (
	SELECT id FROM clients WHERE firm_id = @firmID AND search_text LIKE lower(@pattern))`

// searchMatters selects the same rows as filter.MatchSearch(searchText), from the stored lower-case text.
func searchMatters(rows *gorm.DB, filter ItemFilter, searchText string) *gorm.DB {
	tokens := searchTokenPattern.FindAllString(filter.Search, maxSearchTokenCount)
	for _, token := range tokens {
		rows = rows.Where(matterTokenCondition, map[string]any{"firmID": filter.FirmID, "pattern": "%" + token + "%"})
	}
	if slices.Equal(tokens, strings.Fields(filter.Search)) {
		return rows
	}
	// A word with punctuation, such as 10234-0017, can span the client and the matter.
	return rows.Scopes(filter.MatchSearch(searchText))
}
