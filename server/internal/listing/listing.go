// Package listing searches and pages the console's lists in SQL.
package listing

import (
	"database/sql"
	"slices"
	"strings"

	"gorm.io/gorm"
)

// PageSize is the row count of a full page.
const PageSize = 50

const maxSearchWordCount = 10

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`,
	// An apostrophe becomes a wildcard, so that U+0027 and U+2019 match each other.
	`'`, `_`, `’`, `_`)

// Query selects one page of a list.
type Query struct {
	Search string
	// PageIndex is zero for the first page.
	PageIndex int
}

// SelectPage is a GORM scope that limits the result to the query's page.
func (q Query) SelectPage(db *gorm.DB) *gorm.DB {
	return db.Limit(PageSize).Offset(q.PageIndex * PageSize)
}

// MatchText returns a GORM scope that keeps the rows in which sqlExpression, a constant, contains every
// word of the search, ignoring letter case and accents.
func (q Query) MatchText(sqlExpression string) func(*gorm.DB) *gorm.DB {
	return q.MatchSearch("fold_text(" + sqlExpression + ") LIKE fold_text(@word)")
}

// MatchSearch returns a GORM scope that keeps the rows for which condition, a constant, is true of
// every word of the search. In condition, @word is the LIKE pattern of text that contains the word,
// and @segment that of its longest part between hyphens. arguments are further sql.Named values.
func (q Query) MatchSearch(condition string, arguments ...any) func(*gorm.DB) *gorm.DB {
	words := strings.Fields(q.Search)
	return func(db *gorm.DB) *gorm.DB {
		for _, word := range words[:min(len(words), maxSearchWordCount)] {
			segment := slices.MaxFunc(strings.Split(word, "-"), func(left, right string) int { return len(left) - len(right) })
			patterns := []any{sql.Named("word", buildPattern(word)), sql.Named("segment", buildPattern(segment))}
			db = db.Where(condition, slices.Concat(patterns, arguments)...)
		}
		return db
	}
}

func buildPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
