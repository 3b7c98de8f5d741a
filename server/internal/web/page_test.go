package web_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"tenths/server/internal/testserver"
	"tenths/server/internal/web"
)

func TestATemplateErrorShowsOnlyTheErrorPage(t *testing.T) {
	files := fstest.MapFS{"page.gohtml": {Data: []byte(`{{define "title"}}Title{{end}}{{define "body"}}<h1>Partial</h1>{{.Missing}}{{end}}`)}}
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)

	web.MustParsePage(files, nil, "page.gohtml").Render(c, http.StatusOK, struct{}{})

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.Equal(t, []string{"Something went wrong"}, testserver.Response{Body: recorder.Body.String()}.ListTexts(t, "h1"))
}
