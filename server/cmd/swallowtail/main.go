// Command swallowtail is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

var errUsage = errors.New(`expected a command:
  serve                               apply migrations and answer requests
  migrate                             apply migrations and exit
  create-admin --email E --name N     add an admin; reads the password from standard input`)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "swallowtail:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch arguments[0] {
	case "serve":
		return runServer(ctx)
	case "migrate":
		return runMigrations(ctx)
	case "create-admin":
		return createAdmin(ctx, arguments[1:])
	}
	return errUsage
}
