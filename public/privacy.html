<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy · Radiology Marketplace</title>
    <style>
      body {
        max-width: 42rem;
        margin: 0 auto;
        padding: 1.5rem 1rem 3rem;
        font:
          1rem/1.55 Inter,
          system-ui,
          sans-serif;
        background: #f5f7fa;
        color: #0e1b2a;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.1rem;
      }
      dt {
        margin-top: 0.75rem;
        font-weight: 600;
      }
      dd {
        margin: 0;
      }
      a {
        color: #0b6b6b;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1219;
          color: #e8eef5;
        }
        a {
          color: #4fd1c0;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy</h1>
      <p>
        Radiology Marketplace keeps what it needs to verify radiologists, arrange work and pay for
        it. It shows no advertising, sells no data, and does not track you across other apps or
        sites. It never asks for your location.
      </p>
      <h2>What is kept, linked to you</h2>
      <dl>
        <dt>Contact info</dt>
        <dd>
          Your name and e-mail address. For a facility, its name, city, team and billing contact.
        </dd>
        <dt>Identifiers</dt>
        <dd>
          Your account's id, your NPI, the public keys of your passkeys, and your phone's push
          token.
        </dd>
        <dt>Diagnostics</dt>
        <dd>
          Crash reports from the phone app, tied to your account's id and nothing else about you.
        </dd>
        <dt>Identity and credentials</dt>
        <dd>
          A photo of your government ID, a selfie, licences, board certificate, CV and malpractice
          certificate, and the results of the NPI registry and exclusion list checks. Photos lose
          their location data as they are uploaded. A file that you replace is erased after 30 days.
        </dd>
        <dt>Bank details</dt>
        <dd>The account that you are paid into, encrypted.</dd>
        <dt>Tax details</dt>
        <dd>
          Your company's name and your W-9, if you give them. Only you and our operators can read
          the W-9.
        </dd>
        <dt>Your work here</dt>
        <dd>
          Postings, drafts, saved jobs, applications, messages and their attachments, offers,
          agreements, timesheets, invoices, payouts, and your notification choices.
        </dd>
        <dt>An audit log</dt>
        <dd>Which account changed or downloaded what, and when.</dd>
      </dl>
      <h2>Who sees it</h2>
      <p>
        A facility sees your packet only once you apply to it, and only while that application is
        live or has led to an agreement. It sees your ID and selfie only if you share them after
        signing. No facility ever sees bank details. Our operators see your documents in order to
        review them. If either side reports a conversation, they read it up to the report, with its
        files.
      </p>
      <p>
        Your NPI is sent to the national provider registry. Our bank receives your bank details to
        pay you. Notifications pass through our mail provider and through Expo's, Apple's or
        Google's push services, and never carry the text of a message. Crash reports go to Firebase
        Crashlytics.
      </p>
      <h2>On your device</h2>
      <p>
        The app keeps your sign-in, drafts, unsent messages and recently opened jobs and
        conversations, so that it works offline. Signing out clears them, and the phone app's copies
        of your photos and documents. The web app sets one cookie, which holds your sign-in.
      </p>
      <h2>Deleting your account</h2>
      <p>
        Choose Account, then Delete account. Your profile and documents are erased, and your name is
        removed from conversations, whose text stays for the other side. Signed agreements,
        invoices, payouts and the audit log are kept as records, and so is your W-9 if you have
        earned pay here. If you are still owed money, your bank details and e-mail address stay
        until the last payout can no longer be returned. A facility that has hired keeps its billing
        contact, for its invoices.
      </p>
      <p><a href="/">Back to the app</a></p>
    </main>
  </body>
</html>
