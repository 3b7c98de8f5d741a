// Package codepages serves the console's Codes pages: lists, forms, billing guidelines and import.
package codepages

import (
	"embed"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/internal/codes"
	"tenths/server/internal/console"
	"tenths/server/internal/imports"
)

//go:embed templates
var templateFiles embed.FS

// Handler serves the pages.
type Handler struct {
	DB      *gorm.DB
	Editor  *codes.Editor
	Imports *imports.Service
	Uploads *imports.UploadStore
}

// RegisterRoutes adds the pages to the console.
func (h Handler) RegisterRoutes(routes console.Routes) {
	routes.GET("/codes", console.HandleErrors(func(c *gin.Context) error { return h.showList(c, newSection(c, codes.TypeClients)) }))
	routes.GET("/codes/:type", withSection(h.showList))
	routes.POST("/codes/:type/utbms", withSection(h.submitUTBMS))

	routes.GET("/codes/:type/new", withSection(h.showNewCode))
	routes.POST("/codes/:type/new", withSection(h.submitNewCode))
	routes.GET("/codes/:type/:id", h.withItem(h.showCode))
	routes.POST("/codes/:type/:id", h.withItem(h.submitCode))

	routes.GET("/codes/:type/:id/guidelines", h.withClient(h.showGuidelines))
	routes.POST("/codes/:type/:id/guidelines", h.withClient(h.submitGuidelines))
	routes.POST("/codes/:type/:id/guidelines/remove", h.withClient(h.submitGuidelinesRemoval))

	routes.GET("/codes/:type/import", withSection(showUpload))
	routes.Upload.POST("/codes/:type/import", withFileErrors(h.submitUpload))
	routes.GET("/codes/:type/import/:id", h.withUpload(h.showPreview))
	routes.POST("/codes/:type/import/:id", h.withUpload(h.submitImport))
}

// section is the code list that a page belongs to.
type section struct {
	Type  codes.Type
	Nouns codes.Nouns
	Path  string
	// IsReadOnly is set while the firm's licence is lapsed.
	IsReadOnly bool
}

func newSection(c *gin.Context, codeType codes.Type) section {
	return section{Type: codeType, Nouns: codeType.GetNouns(), Path: buildListPath(codeType), IsReadOnly: !console.GetFirm(c).LicenceActive}
}

func buildListPath(codeType codes.Type) string {
	return console.BasePath + "/codes/" + string(codeType)
}

// HasUTBMSCodes reports whether the UTBMS set has codes of this type.
func (s section) HasUTBMSCodes() bool {
	return s.Type != codes.TypeClients && s.Type != codes.TypeMatters
}

func withSection(next func(*gin.Context, section) error) gin.HandlerFunc {
	return console.HandleErrors(func(c *gin.Context) error {
		codeType := codes.Type(c.Param("type"))
		if !codeType.IsValid() {
			return console.ErrPageNotFound
		}
		return next(c, newSection(c, codeType))
	})
}

func (h Handler) withItem(next func(*gin.Context, section, codes.Item) error) gin.HandlerFunc {
	return withSection(func(c *gin.Context, section section) error {
		item, err := codes.GetItem(c.Request.Context(), h.DB, console.GetFirm(c).ID, section.Type, console.ReadID(c, "id"))
		if err != nil {
			return err
		}
		return next(c, section, item)
	})
}

func (h Handler) withClient(next func(*gin.Context, codes.Item) error) gin.HandlerFunc {
	return h.withItem(func(c *gin.Context, section section, item codes.Item) error {
		if section.Type != codes.TypeClients {
			return console.ErrPageNotFound
		}
		return next(c, item)
	})
}
