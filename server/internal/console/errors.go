package console

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/web"
)

// ErrPageNotFound is the error for a path that names no page.
var ErrPageNotFound = apperror.New(api.ErrorReasonNotFound, "no console page has this path")

var errorPage = MustParsePage(templateFiles, nil, "templates/error.gohtml")

var messageByReason = map[api.ErrorReason]web.Message{
	api.ErrorReasonNotFound: {
		Title: "Page not found",
		Text:  "The link may be out of date, or the address may be mistyped.",
	},
	api.ErrorReasonLicence: {
		Title: "Nothing was changed",
		Text:  "Changes need an active licence. Try again once your firm has renewed it.",
	},
}

type errorView struct {
	web.Message
	// RetryPath is set if loading the same page again can succeed.
	RetryPath string
}

// RenderError aborts the request with the page for err's reason, and records err for the request log.
func RenderError(c *gin.Context, err error) {
	view := errorView{Message: cmp.Or(messageByReason[apperror.GetReason(err)], web.DescribeFormError(err))}
	if !auth.HasPrincipal(c.Request.Context()) {
		view.Link = web.Link{Label: "Go to the console", URL: BasePath}
		web.RenderError(c, err, view.Message)
		return
	}
	status := apperror.GetStatus(err)
	if status >= http.StatusInternalServerError && c.Request.Method == http.MethodGet {
		view.RetryPath = c.Request.URL.RequestURI()
	}
	_ = c.Error(err)
	c.Abort()
	errorPage.Render(c, status, view)
}

// HandleErrors adapts a handler that returns its error, which it passes to RenderError.
func HandleErrors(handleRequest func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handleRequest(c); err != nil {
			RenderError(c, err)
		}
	}
}
