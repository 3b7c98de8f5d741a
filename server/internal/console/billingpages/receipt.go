package billingpages

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/receipts"
)

func (h Handler) showReceipt(c *gin.Context) error {
	key := receipts.Key{FirmID: console.GetFirm(c).ID, UserID: console.ReadID(c, "userID"), ID: console.ReadID(c, "id")}
	image, err := h.Receipts.OpenReceipt(c.Request.Context(), key)
	if err != nil {
		return err
	}
	defer image.Body.Close()
	// A browser centres and fits an image with inline styles, which the policy for pages blocks.
	c.Header("Content-Security-Policy", "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.DataFromReader(http.StatusOK, image.SizeBytes, image.ContentType, image.Body, nil)
	return nil
}

func formatReceiptName(index int) string {
	return fmt.Sprintf("Receipt %d", index+1)
}
