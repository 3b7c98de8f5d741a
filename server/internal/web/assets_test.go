package web_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testserver"
)

func TestEveryAssetThatAPageLinksIsServedForCaching(t *testing.T) {
	server := testserver.Start(t)
	page := server.SendRequest(t, testserver.Request{Path: "/auth/sign-in"})
	paths := regexp.MustCompile(`/assets/[^"]+`).FindAllString(page.Body, -1)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		response := server.SendRequest(t, testserver.Request{Path: path})

		assert.Equal(t, http.StatusOK, response.Status, path)
		assert.Equal(t, "public, max-age=31536000", response.Header.Get("Cache-Control"), path)
	}
}

func TestOnlyAssetFilesAreServed(t *testing.T) {
	server := testserver.Start(t)

	for _, path := range []string{"/assets/", "/assets/fonts", "/assets/missing.css", "/assets/../templates/document.gohtml"} {
		assert.Equal(t, http.StatusNotFound, server.SendRequest(t, testserver.Request{Path: path}).Status, path)
	}
}
