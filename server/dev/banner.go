package main

import (
	"fmt"
	"io"
	"text/tabwriter"

	"tenths/server/dev/seed"
	"tenths/server/internal/console"
)

const previewURL = "http://localhost:8081"

func printBanner(output io.Writer, port string, logins seed.Logins) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintf(table, "Browser preview\t%s\n", previewURL)
	fmt.Fprintf(table, "Server\thttp://localhost:%s\n", port)
	fmt.Fprintf(table, "Console\thttp://localhost:%s%s\n", port, console.BasePath)
	fmt.Fprintf(table, "Demo firm\t%s\n\n", logins.Timekeeper.FirmID)
	fmt.Fprintln(table, "Firm\tEmail\tPassword\tAccount")
	for _, login := range logins.ListAll() {
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\n", login.FirmID, login.Email, login.Password, login.Description)
	}
	return table.Flush()
}
