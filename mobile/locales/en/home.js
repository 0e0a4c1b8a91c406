export default {
  today: {
    summary_zero: "Today",
    summary_one: "Today · {{count}} delivery",
    summary_other: "Today · {{count}} deliveries",
    unavailable: "See my earnings",
    hint: "Opens the wallet",
  },
  recenter: "Recentre the map",
  switchLabel: "Online mode",
  status: {
    offline: { title: "You are offline", message: "Go online to start receiving deliveries." },
    blocked: { title: "You are offline", message: "You can’t receive deliveries at the moment." },
    locating: { title: "Locating you…", message: "We’re looking for your GPS position." },
    goingOnline: { title: "Going online…", message: "Just a moment, you’re almost ready." },
    online: { title: "You are online", message: "We’re looking for a delivery near you…" },
    untracked: { title: "Position lost", message: "Without a position, you’ll soon go offline." },
    goingOffline: { title: "Going offline…", message: "You won’t receive any more deliveries." },
    disconnected: {
      title: "Waiting for network",
      message: "Check your mobile data to receive deliveries.",
    },
  },
  notices: {
    pending: {
      title: "We’re checking your application",
      message: "You’ll get an SMS as soon as the team has answered.",
    },
    not_approved: {
      title: "Not yet: account under review",
      message: "You can go online as soon as your application is approved.",
    },
    rejected: {
      title: "Your application needs a fix",
      message: "Correct it and send it again to be able to go online.",
    },
    suspended: { title: "Account suspended", message: "You can still withdraw your balance." },
    licence_expired: {
      title: "Your licence has expired",
      message: "It was valid until {{date}}. Send us the new one to get back to work.",
    },
    licence_expiring: {
      title: "Your licence expires soon",
      message: "After {{date}}, you won’t be able to go online.",
    },
    position_timeout: {
      title: "We set you offline",
      message:
        "We got no position for {{minutes}} minutes: the network dropped, or the phone stopped Kolikry to save battery.",
    },
    location_denied: {
      title: "Location access denied",
      message: "Allow Kolikry to use your location while you use the app.",
    },
    location_approximate: {
      title: "Your location is only approximate",
      message: "Turn on “Precise location” in Kolikry’s permissions.",
    },
    location_disabled: { title: "GPS is off", message: "Turn on location on your phone." },
    location_unavailable: {
      title: "We can’t find your position",
      message: "There is no GPS signal. Move out into the open.",
    },
    foreground_only: {
      title: "Keep Kolikry open",
      message: "On this phone, your position stops being sent when the screen turns off.",
    },
    notifications_blocked: {
      title: "Notifications are off",
      message: "Turn them on so you don’t miss a delivery while the screen is off.",
    },
  },
  switchFailed: "That didn’t go through",
  actions: {
    openApplication: "See my application",
    sendLicence: "Send my new licence",
    openBatteryGuide: "Fix battery settings",
    openLocationSettings: "Turn on GPS",
  },
  batteryGuide: {
    title: "Stay online with the screen off",
    iosIntroduction: "An iPhone stops sending your position once Kolikry is closed.",
    androidIntroduction:
      "Tecno, Infinix and Itel phones stop apps to save battery. Menu names vary by model.",
    battery: {
      title: "Lift the battery restriction",
      detail: "Settings › Apps › Kolikry › Battery, then “Unrestricted”.",
    },
    autoStart: {
      title: "Allow auto-start",
      detail: "Phone Master › Toolbox › Auto-start management, then turn on Kolikry.",
    },
    lock: { title: "Lock Kolikry", detail: "In your recent apps, tap the padlock on Kolikry." },
    powerSaving: {
      title: "Turn off power saving",
      detail: "Leave this mode off for as long as you are online.",
    },
    keepRunning: {
      title: "Don’t close Kolikry",
      detail: "You can turn the screen off, but don’t swipe Kolikry out of your open apps.",
    },
  },
};
