package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDevRedirectsAreLimitedToCallbacksOnThisMachine(t *testing.T) {
	expectedByURI := map[string]bool{
		"com.tenths.mobile://auth/callback":            true,
		"exp://127.0.0.1:8081/--/auth/callback":        true,
		"http://localhost:8081/auth/callback":          true,
		"http://127.0.0.1:4173/auth/callback":          true,
		"http://localhost:8081/other":                  false,
		"http://localhost:8081/auth/callback?next=1":   false,
		"http://localhost.example:8081/auth/callback":  false,
		"http://localhost@other.example/auth/callback": false,
		"exp://203.0.113.9:8081/--/auth/callback":      false,
		"": false,
	}
	for redirectURI, expected := range expectedByURI {
		assert.Equal(t, expected, isDevRedirect(redirectURI), redirectURI)
	}
}
