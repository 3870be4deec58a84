package app

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/httpapi"
)

const minJWTSecretBytes = 32

// Config is the server's environment variables.
type Config struct {
	Database        database.Config
	RateLimits      httpapi.RateLimitConfig
	JWTSecret       string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddress     string   `env:"HTTP_ADDR" envDefault:":8080"`
	UploadDirectory string   `env:"UPLOAD_DIR" envDefault:"uploads"`
	SMTPURL         string   `env:"SMTP_URL" envDefault:"smtp://localhost:587"`
	MailFrom        string   `env:"MAIL_FROM" envDefault:"Swallowtail <no-reply@localhost>"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
}

// LoadConfig reads the environment. Its error names the missing or invalid variable.
func LoadConfig() (Config, error) {
	config, err := parseEnvironment[Config]()
	if err == nil && len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	return config, err
}

// LoadDatabaseConfig is LoadConfig for a command that needs only the database.
func LoadDatabaseConfig() (database.Config, error) {
	return parseEnvironment[database.Config]()
}

// parseEnvironment adds the variable's name to a parse error, in which env names only the Go field.
func parseEnvironment[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return settings, fmt.Errorf("parse %s: %w", findVariableName(reflect.TypeFor[Settings](), parseError.Name), parseError.Err)
	}
	return settings, err
}

func findVariableName(structType reflect.Type, fieldName string) (variableName string) {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			return field.Tag.Get("env")
		}
		if field.Type.Kind() == reflect.Struct && variableName == "" {
			variableName = findVariableName(field.Type, fieldName)
		}
	}
	return variableName
}
