package testdb

import "gorm.io/gorm"

// HasBlockedTransaction reports whether a connection to db's database is waiting for a lock.
func HasBlockedTransaction(db *gorm.DB) bool {
	var blockedCount int64
	db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount)
	return blockedCount > 0
}
