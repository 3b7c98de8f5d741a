package testserver

import (
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"
)

// FindElements returns the elements of an HTML response that match a CSS selector.
func (r Response) FindElements(t testing.TB, selector string) *goquery.Selection {
	t.Helper()
	document, err := goquery.NewDocumentFromReader(strings.NewReader(r.Body))
	require.NoError(t, err)
	return document.Find(selector)
}

// ListTexts returns the text of each element that matches selector, with whitespace collapsed.
func (r Response) ListTexts(t testing.TB, selector string) []string {
	t.Helper()
	return r.FindElements(t, selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

// ReadFormValues returns what a browser would submit for the fields in the page's main element.
func (r Response) ReadFormValues(t testing.TB) url.Values {
	t.Helper()
	values := url.Values{}
	for _, field := range r.FindElements(t, "main input[name], main select, main textarea").EachIter() {
		name := field.AttrOr("name", "")
		switch {
		case field.Is("textarea"):
			values.Add(name, field.Text())
		case field.Is("select"):
			values.Add(name, field.Find("[selected]").AttrOr("value", field.Find("option").AttrOr("value", "")))
		case !field.Is("[type=checkbox], [type=radio]"):
			values.Add(name, field.AttrOr("value", ""))
		case field.Is("[checked]"):
			values.Add(name, field.AttrOr("value", "on"))
		}
	}
	return values
}
