ALTER TABLE "integrations" ADD COLUMN "secret_author_id" uuid;--> statement-breakpoint
ALTER TABLE "integrations" ADD COLUMN "webhook_url_author_id" uuid;--> statement-breakpoint
ALTER TABLE "integrations" ADD COLUMN "webhook_secret_author_id" uuid;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_secret_author_id_users_id_fk" FOREIGN KEY ("secret_author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_webhook_url_author_id_users_id_fk" FOREIGN KEY ("webhook_url_author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_webhook_secret_author_id_users_id_fk" FOREIGN KEY ("webhook_secret_author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;