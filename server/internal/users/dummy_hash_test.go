package users

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestDummyHashHasTheCostOfAStoredHash(t *testing.T) {
	storedHash, err := HashPassword("twelve chars")
	require.NoError(t, err)
	expectedCost, err := bcrypt.Cost([]byte(storedHash))
	require.NoError(t, err)

	actualCost, err := bcrypt.Cost([]byte(dummyHash))

	require.NoError(t, err)
	assert.Equal(t, expectedCost, actualCost)
}

// A malformed hash would return another error, before bcrypt does its work.
func TestDummyHashIsWellFormed(t *testing.T) {
	err := bcrypt.CompareHashAndPassword([]byte(dummyHash), []byte("twelve chars"))

	assert.ErrorIs(t, err, bcrypt.ErrMismatchedHashAndPassword)
}
