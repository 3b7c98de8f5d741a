package signin

import (
	"embed"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/firms"
	"tenths/server/internal/web"
)

//go:embed page.gohtml
var templateFiles embed.FS

var formPage = web.MustParsePage(templateFiles, nil, "page.gohtml")

// PageHandler serves the hosted sign-in page.
type PageHandler struct {
	service           *Service
	passwords         *auth.PasswordVerifier
	isRedirectAllowed RedirectPolicy
}

// NewPageHandler returns a PageHandler.
func NewPageHandler(service *Service, passwords *auth.PasswordVerifier, isRedirectAllowed RedirectPolicy) *PageHandler {
	return &PageHandler{service: service, passwords: passwords, isRedirectAllowed: isRedirectAllowed}
}

// RegisterRoutes adds the page to routes. The form posts to its own URL, query included.
func (h *PageHandler) RegisterRoutes(routes gin.IRoutes) {
	routes.GET("/auth/sign-in", h.withRequest(showForm))
	routes.POST("/auth/sign-in", h.withRequest(h.submitForm))
}

// withRequest calls next only for a valid authorization request to a licensed firm.
func (h *PageHandler) withRequest(next func(*gin.Context, AuthorizationRequest, firms.Firm)) gin.HandlerFunc {
	return func(c *gin.Context) {
		request, err := parseAuthorizationRequest(c.Request.URL.Query(), h.isRedirectAllowed)
		if err != nil {
			renderError(c, err)
			return
		}
		firm, err := h.service.GetLicensedFirm(c.Request.Context(), request.FirmID)
		if err != nil {
			renderError(c, err)
			return
		}
		redirectScheme, _, _ := strings.Cut(request.RedirectURI, ":")
		web.AllowFormRedirect(c, redirectScheme+":")
		next(c, request, firm)
	}
}

func showForm(c *gin.Context, _ AuthorizationRequest, firm firms.Firm) {
	formPage.Render(c, http.StatusOK, formView{FirmName: firm.Name})
}

func (h *PageHandler) submitForm(c *gin.Context, request AuthorizationRequest, firm firms.Firm) {
	credentials := readCredentials(c, firm.ID)
	view, isValid := validateForm(firm.Name, credentials)
	if !isValid {
		formPage.Render(c, http.StatusBadRequest, view)
		return
	}
	user, err := h.passwords.VerifyCredentials(c.Request.Context(), credentials)
	if formError, canRetry := formErrorByReason[apperror.GetReason(err)]; canRetry {
		view.FormError = formError
		formPage.Render(c, apperror.GetStatus(err), view)
		return
	}
	if err != nil {
		renderError(c, err)
		return
	}
	code, err := h.service.IssueCode(c.Request.Context(), user, request)
	if err != nil {
		renderError(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, request.buildCallbackURL(code))
}
