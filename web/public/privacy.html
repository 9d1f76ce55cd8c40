<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy Policy · Card Shop Point</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/legal.css" />
  </head>
  <body>
    <main>
      <img src="/icon.svg" alt="Card Shop Point" width="56" height="56" />
      <h1>Privacy Policy</h1>
      <p>
        Card Shop Point collects no data about you. It has no accounts, advertising, analytics or
        tracking.
      </p>
      <h2>What stays on your device</h2>
      <p>
        Your sales, buy-ins, trade-ins, inventory, costs, notes, photos and settings are stored on
        your device. We never receive them. On an iPhone or iPad they are part of your own device
        backup, if you keep one. On Android they are left out of cloud backup, but can move to a new
        phone in a direct transfer.
      </p>
      <p>
        An export is a file that goes only where you send it. It holds your records and a random id
        made by the app, but not your photos. A backup with photos holds the same, and the pictures.
        Stock lists and reports that you share hold the figures that they show. None of these files
        is encrypted, so anyone who has one can read it.
      </p>
      <h2>What the app sends</h2>
      <ul>
        <li>
          A request to our server for the card database. It carries nothing about you or your
          records.
        </li>
        <li>
          If you subscribe, the store's reference for that purchase. Our server passes it to Apple
          or Google to ask whether the subscription is active.
        </li>
      </ul>
      <p>
        Like any server, ours sees the network address that a request comes from. It stores and logs
        neither the address nor the reference.
      </p>
      <h2>Payments</h2>
      <p>
        Apple or Google takes payment for Premium under its own privacy policy. We never see your
        payment details.
      </p>
      <h2>Camera and photos</h2>
      <p>
        The app uses the camera only when you choose to take a photo, and sees only the library
        photos that you pick. It works without either.
      </p>
      <p>
        The app never asks for your location. A photo that you pick may already say where it was
        taken. That, and all else that a picture says about itself except which way is up, is
        removed from the copy in a backup with photos. Your phone's own device backup copies the
        app's files as they are.
      </p>
      <h2>Deleting your data</h2>
      <p>
        A deleted record is hidden at once, and its photos are removed after 30 days. The record
        stays on the device and in exports, marked as deleted, so that your other device can delete
        it too. A deleted photo is left out of later backups, but stays in those already made.
        Uninstalling the app, or clearing the site's data in a browser, erases everything on that
        device.
      </p>
      <h2>Questions</h2>
      <p>
        Use the support contact on the app's App Store or Google Play page. See also the
        <a href="/terms.html">Terms of Use</a>.
      </p>
    </main>
  </body>
</html>
