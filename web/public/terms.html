<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of Use · Card Shop Point</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/legal.css" />
  </head>
  <body>
    <main>
      <img src="/icon.svg" alt="Card Shop Point" width="56" height="56" />
      <h1>Terms of Use</h1>
      <p>
        You may use Card Shop Point to keep the records of your own card business, on devices that
        you own or control.
      </p>
      <h2>Free plan</h2>
      <p>
        The free plan holds 3 orders, 3 buy-ins, 3 trade-ins and 5 inventory items, and shows
        analytics for today and the last 7 days.
      </p>
      <h2>Premium</h2>
      <ul>
        <li>
          Premium is a monthly subscription that removes those limits and opens all analytics
          history. The app shows the price before you subscribe.
        </li>
        <li>
          Your App Store or Google Play account is charged when you confirm, and again each month
          until you cancel.
        </li>
        <li>
          Cancel in the store's subscription settings at least 24 hours before the next renewal.
          Premium lasts to the end of the paid month. Uninstalling the app does not cancel it.
        </li>
        <li>Refunds follow the rules of the store that you paid.</li>
        <li>
          If Premium ends, your records stay visible. Only new records past the free limits are
          blocked.
        </li>
      </ul>
      <p>Purchases in the browser version are a demonstration and take no money.</p>
      <h2>Your records</h2>
      <p>
        Your records belong to you and are kept on your device, so we cannot recover them. Export
        them regularly. Exports do not include photos.
      </p>
      <p>
        The app notes how a customer paid, but does not take payments. Its figures come from what
        you enter and are not tax or accounting advice.
      </p>
      <h2>Names of cards and games</h2>
      <p>
        Card, game and payment service names belong to their owners, who do not endorse this app.
      </p>
      <h2>Warranty</h2>
      <p>
        The app is provided as it is. As far as the law allows, we give no warranty and are not
        liable for lost records or lost profit. Rights that the law gives you are not affected. On
        an iPhone or iPad, Apple's
        <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/"
          >standard licence agreement</a
        >
        also applies.
      </p>
      <h2>Questions</h2>
      <p>
        Use the support contact on the app's App Store or Google Play page. See also the
        <a href="/privacy.html">Privacy Policy</a>.
      </p>
    </main>
  </body>
</html>
