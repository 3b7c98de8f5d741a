package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/database"
	"tenths/server/internal/testdb"
)

func TestAPoolOpensAtMostTwentyConnections(t *testing.T) {
	db, err := database.Open(t.Context(), testdb.Create(t))
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	defer pool.Close()

	assert.Equal(t, 20, pool.Stats().MaxOpenConnections)
}
