// Package listing searches and pages the console's lists in SQL.
package listing

import (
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

// MatchSearch returns a GORM scope that keeps the rows in which sqlExpression contains every word
// of the search, in any letter case. sqlExpression must be a constant.
func (q Query) MatchSearch(sqlExpression string) func(*gorm.DB) *gorm.DB {
	words := strings.Fields(q.Search)
	return func(db *gorm.DB) *gorm.DB {
		for _, word := range words[:min(len(words), maxSearchWordCount)] {
			db = db.Where("("+sqlExpression+") ILIKE ?", "%"+likeEscaper.Replace(word)+"%")
		}
		return db
	}
}
