package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEachSchemeHasItsDefaultPort(t *testing.T) {
	for scheme, expectedAddress := range map[string]string{"smtp": "mail.example:587", "smtps": "mail.example:465"} {
		client, err := newSMTPClient(SMTPConfig{URL: scheme + "://mail.example"})

		require.NoError(t, err)
		assert.Equal(t, expectedAddress, client.ServerAddr())
	}
}
