package integration_test

import (
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/users"
)

// examplePattern matches a command and the output that follows it.
var examplePattern = regexp.MustCompile("```sh\n([^`]+)```\n\n```json\n([^`]+)```")

func TestEachDocumentedCommandPrintsItsDocumentedOutput(t *testing.T) {
	h := newHarness(t)
	h.User = fixtures.CreateUser(t, h.db, h.Firm.ID, func(user *users.User) {
		user.ID = uuid.MustParse("3f1c2a9e-5b7d-4c60-9a41-8e2d6f0b7c15")
		user.Name, user.Email = "Alex Morgan", "alex.morgan@firm.example"
	})
	h.ReleaseTime(t, h.db, func(entry *api.TimeEntryInput) {
		entry.ID = uuid.MustParse("b8e4d7a2-1c3f-4e59-8d06-72a9c5f1e348")
		entry.TaskID, entry.ActivityCodeID = &h.Task.ID, &h.ActivityCode.ID
		entry.UDF["location"] = "Office"
	})
	page, err := os.ReadFile("../../../docs/integration.md")
	require.NoError(t, err)
	examples := examplePattern.FindAllStringSubmatch(string(page), -1)
	require.NotEmpty(t, examples)
	require.Len(t, examples, strings.Count(string(page), "```sh"), "each command needs a json block with its output")

	for _, example := range examples {
		script, expectedOutput := example[1], example[2]
		command := exec.CommandContext(t.Context(), "sh", "-c", script)
		command.Env = []string{"PATH=" + os.Getenv("PATH"), "TENTHS_URL=" + h.server.URL, "TENTHS_API_KEY=" + h.secret}
		output, err := command.CombinedOutput()

		require.NoError(t, err, string(output))
		assert.JSONEq(t, expectedOutput, string(output), script)
	}
}
