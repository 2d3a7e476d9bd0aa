// Package mail sends plain-text messages over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// implicitTLSPort expects TLS from the first byte. Every other port must offer STARTTLS.
const implicitTLSPort = 465

// Config holds the SMTP settings.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM"`
}

// Message is one plain-text message.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

type smtpSender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender that requires TLS, or nil when config.Host is empty.
func NewSender(config Config, extraOptions ...gomail.Option) (Sender, error) {
	if config.Host == "" {
		return nil, nil
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTLSPolicy(gomail.TLSMandatory)}
	if config.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &smtpSender{client: client, from: config.From}, nil
}

func (s *smtpSender) Send(ctx context.Context, message Message) error {
	mail := gomail.NewMsg()
	if err := errors.Join(mail.From(s.from), mail.To(message.To)); err != nil {
		return err
	}
	mail.Subject(message.Subject)
	mail.SetBodyString(gomail.TypeTextPlain, message.Text)
	err := s.client.DialAndSendWithContext(ctx, mail)
	// The text of a SendError names the recipient, which the log must not hold.
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("%s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	return err
}
