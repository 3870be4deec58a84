package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

func createAdmin(ctx context.Context, arguments []string) error {
	input, err := readAdminInput(arguments)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	accounts := account.Service{DB: db, BcryptCost: bcrypt.DefaultCost}
	admin, err := accounts.CreateStaff(ctx, input)
	if err == nil {
		fmt.Println("Created admin", admin.Email)
	}
	return errors.Join(err, database.Close(db))
}

func readAdminInput(arguments []string) (account.StaffInput, error) {
	input := account.StaffInput{Role: account.RoleAdmin}
	flags := flag.NewFlagSet("create-admin", flag.ContinueOnError)
	flags.StringVar(&input.Email, "email", "", "the admin's e-mail address")
	flags.StringVar(&input.FullName, "name", "", "the admin's full name")
	if err := flags.Parse(arguments); err != nil {
		return input, err
	}
	if input.Email == "" || input.FullName == "" {
		return input, errors.New("create-admin requires --email and --name")
	}
	scanner := bufio.NewScanner(os.Stdin)
	scanner.Scan()
	input.Password = scanner.Text()
	err := userinput.Validate(&input)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return input, errors.Join(lo.MapToSlice(refusal.Fields, func(field, message string) error {
			return fmt.Errorf("%s: %s", field, message)
		})...)
	}
	return input, err
}
