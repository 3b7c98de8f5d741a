package web

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
)

//go:embed assets
var assetFiles embed.FS

// RegisterAssets serves the embedded stylesheets, fonts, scripts and images under /assets.
func RegisterAssets(routes gin.IRoutes) {
	routes.GET("/assets/*path", serveAsset)
}

func serveAsset(c *gin.Context) {
	name := "assets" + c.Param("path")
	if info, err := fs.Stat(assetFiles, name); err != nil || info.IsDir() {
		c.Status(http.StatusNotFound)
		return
	}
	c.Header("Cache-Control", "public, max-age=31536000")
	http.ServeFileFS(c.Writer, c.Request, assetFiles, name)
}

// getAssetURL includes a content hash, so that an upgrade invalidates the browser's cached copy.
func getAssetURL(name string) (string, error) {
	content, err := assetFiles.ReadFile("assets/" + name)
	if err != nil {
		return "", fmt.Errorf("read asset %s: %w", name, err)
	}
	digest := sha256.Sum256(content)
	return fmt.Sprintf("/assets/%s?v=%x", name, digest[:6]), nil
}
