package web

import (
	"cmp"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

var formMessageByReason = map[api.ErrorReason]Message{
	api.ErrorReasonInvalidRequest: {
		Title: "That request wasn’t valid",
		Text:  "Nothing was changed. Go back, reload the page and try again.",
	},
	api.ErrorReasonTooLarge: {
		Title: "That was too much to send at once",
		Text:  "Nothing was changed. Go back, shorten the longest text and try again.",
	},
}

// ParseForm returns middleware that parses a form of at most maxBytes. It passes a failure to
// respondError, because a handler would treat an unreadable body as a form with empty fields.
func ParseForm(maxBytes int64, respondError func(*gin.Context, error)) gin.HandlerFunc {
	errTooLarge := apperror.New(api.ErrorReasonTooLarge, "form exceeds %d bytes", maxBytes)
	return func(c *gin.Context) {
		if c.Request.ContentLength > maxBytes {
			respondError(c, errTooLarge)
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
		err := c.Request.ParseForm()
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			respondError(c, errTooLarge)
		} else if err != nil {
			respondError(c, apperror.New(api.ErrorReasonInvalidRequest, "parse form: %v", err))
		}
	}
}

// DescribeFormError returns the Message for an error of ParseForm, and otherwise UnexpectedErrorMessage.
func DescribeFormError(err error) Message {
	return cmp.Or(formMessageByReason[apperror.GetReason(err)], UnexpectedErrorMessage)
}

// RenderFormError is RenderError with the Message of DescribeFormError.
func RenderFormError(c *gin.Context, err error) {
	RenderError(c, err, DescribeFormError(err))
}
