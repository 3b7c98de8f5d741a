package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
)

func TestALapsedLicenceDisablesTheSelectionOfEntries(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	require.NoError(t, h.db.Model(&h.Firm).Update("licence_active", false).Error)

	assert.Len(t, h.readTexts("/console/review", "[name=entry][disabled]"), 1)
}

func TestALapsedLicenceLeavesOnlyTheRevocationOfKeys(t *testing.T) {
	h := newHarness(t, fixtures.WithLapsedLicence)
	h.CreateAPIKey(t, h.db)

	assert.Equal(t, []string{"Revoke"}, h.readTexts("/console/api-keys", "main form[method=post] button"))
}
