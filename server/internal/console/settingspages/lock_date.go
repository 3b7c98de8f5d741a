package settingspages

import (
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
)

// warnAboutLockedDrafts only logs a failure, because the settings are already saved.
func (h Handler) warnAboutLockedDrafts(c *gin.Context, lockDate *time.Time) {
	if lockDate == nil {
		return
	}
	count, err := h.Overview.CountLockedDrafts(c.Request.Context(), console.GetFirm(c).ID, *lockDate)
	if err != nil {
		_ = c.Error(err)
	} else if count > 0 {
		console.SetWarning(c, console.FormatQuantity(count, "draft", "drafts")+
			" dated before the lock date can’t be released. The Export page shows who has unreleased work.")
	}
}
