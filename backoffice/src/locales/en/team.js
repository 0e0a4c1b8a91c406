export default {
  title: "Team",
  subtitle: "One named account per person, so that every action has an author.",
  you: "You",
  neverSignedIn: "Never",
  actionsFor: "Actions for {{name}}",
  viewActivity: "View activity",
  columns: {
    member: "Member",
    role: "Role",
    status: "Status",
    lastSignIn: "Last sign-in",
  },
  roles: {
    reviewer: "Reviewer",
    administrator: "Administrator",
  },
  roleDescriptions: {
    reviewer: "Handles applications, withdrawals, deliveries and couriers.",
    administrator: "Also manages the team and integrations, and reads the audit log.",
  },
  statuses: {
    invited: "Invited",
    active: "Active",
    disabled: "Disabled",
  },
  invite: {
    title: "Invite a colleague",
    fullName: "Full name",
    submit: "Send the invitation",
    success: "An invitation is on its way to {{email}}.",
  },
  claimWarning_one:
    "This person has {{count}} claimed withdrawal. Check whether it was paid, then reassign it.",
  claimWarning_other:
    "This person has {{count}} claimed withdrawals. Check whether they were paid, then reassign them.",
  actions: {
    resend: {
      label: "Resend the invitation",
      title: "Invite {{fullName}} again?",
      description: "A new link goes to {{email}}.",
      success: "$t(team.invite.success)",
    },
    promote: {
      label: "Make administrator",
      title: "Make {{fullName}} an administrator?",
      description: "This person will manage the team and the API keys, and read the audit log.",
      success: "{{fullName}} is now an administrator.",
    },
    demote: {
      label: "Make reviewer",
      title: "Make {{fullName}} a reviewer?",
      description: "This person will lose access to the team, the integrations and the audit log.",
      success: "{{fullName}} is now a reviewer.",
    },
    disable: {
      label: "Disable the account",
      title: "Disable {{fullName}}?",
      description: "This person is signed out at once. Their actions stay in the audit log.",
      success: "The account is disabled.",
    },
    enable: {
      label: "Enable the account",
      title: "Enable {{fullName}}?",
      description: "This person will be able to sign in again.",
      success: "The account is enabled.",
    },
  },
};
