package billingpages

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apikeys"
	"tenths/server/internal/console"
)

var keysPage = mustParsePage("api_keys.gohtml")

type keysView struct {
	Location   *time.Location
	IsReadOnly bool
	Form       console.Form
	IssuedKey  *apikeys.IssuedKey
	List       console.List
	Keys       []apikeys.Key
}

func (h Handler) showKeys(c *gin.Context) error {
	return h.renderKeys(c, http.StatusOK, keysView{List: console.ReadList(c)})
}

func (h Handler) renderKeys(c *gin.Context, status int, view keysView) (err error) {
	firm := console.GetFirm(c)
	view.IsReadOnly = !firm.LicenceActive
	if view.Location, err = firm.LoadLocation(); err != nil {
		return err
	}
	if view.Keys, view.List.TotalCount, err = h.APIKeys.SearchKeys(c.Request.Context(), firm.ID, view.List.Query); err != nil {
		return err
	}
	keysPage.Render(c, status, view)
	return nil
}

// submitKey does not redirect, because that would put the secret in a URL or a cookie.
func (h Handler) submitKey(c *gin.Context) error {
	form := console.ReadForm(c)
	key, err := h.APIKeys.CreateKey(c.Request.Context(), console.GetFirm(c).ID, console.GetActor(c), form.Get("name"))
	if form.AddErrors(err) {
		return h.renderKeys(c, http.StatusBadRequest, keysView{Form: form, List: newUnfilteredList(c)})
	}
	if err != nil {
		return err
	}
	return h.renderKeys(c, http.StatusOK, keysView{IssuedKey: &key, List: newUnfilteredList(c)})
}

func (h Handler) submitRevocation(c *gin.Context) error {
	err := h.APIKeys.RevokeKey(c.Request.Context(), console.GetFirm(c).ID, console.GetActor(c), console.ReadID(c, "id"))
	if err != nil {
		return err
	}
	console.Redirect(c, console.BasePath+"/api-keys", "The key is revoked and no longer works.")
	return nil
}
