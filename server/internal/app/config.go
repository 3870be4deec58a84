package app

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"swallowtail/server/internal/database"
)

const minJWTSecretBytes = 32

// Config is the server's environment variables.
type Config struct {
	Database        database.Config
	JWTSecret       string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddress     string   `env:"HTTP_ADDR" envDefault:":8080"`
	UploadDirectory string   `env:"UPLOAD_DIR" envDefault:"uploads"`
	SMTPURL         string   `env:"SMTP_URL" envDefault:"smtp://localhost:587"`
	MailFrom        string   `env:"MAIL_FROM" envDefault:"Swallowtail <no-reply@localhost>"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
}

// LoadConfig reads the environment. Its error names each missing or invalid variable.
func LoadConfig() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err == nil && len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	return config, err
}
