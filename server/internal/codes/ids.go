package codes

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LoadIDs returns the ids of the firm's rows by the value of keyColumn: "number" for Client, and
// "code" for the other tables.
func LoadIDs[Row Client | Task | ActivityCode | ExpenseCode](db *gorm.DB, firmID, keyColumn string) (map[string]string, error) {
	var pairs []struct{ Key, ID string }
	err := db.Model(new(Row)).Select("? AS key, id", clause.Column{Name: keyColumn}).
		Where("firm_id = ?", firmID).Find(&pairs).Error
	if err != nil {
		return nil, fmt.Errorf("load code ids of firm %s by %s: %w", firmID, keyColumn, err)
	}
	idsByKey := make(map[string]string, len(pairs))
	for _, pair := range pairs {
		idsByKey[pair.Key] = pair.ID
	}
	return idsByKey, nil
}
