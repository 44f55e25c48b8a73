// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {
  "AccountUpdate": {
    "displayName": {
      "maxLength": 80
    },
    "phone": {
      "maxLength": 40
    }
  },
  "AppErrorInput": {
    "frames": {
      "maxItems": 30
    }
  },
  "BlockInput": {
    "targetId": {
      "maxLength": 36
    }
  },
  "BusyPeriodInput": {
    "label": {
      "maxLength": 80
    }
  },
  "BusyPeriodPlace": {
    "addressText": {
      "maxLength": 200
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    }
  },
  "CancellationInput": {
    "reason": {
      "maxLength": 500
    }
  },
  "CaptionInput": {
    "caption": {
      "maxLength": 200
    }
  },
  "CodeInput": {
    "email": {
      "maxLength": 254
    },
    "challengeId": {
      "maxLength": 36
    }
  },
  "ConversationInput": {
    "requestId": {
      "maxLength": 36
    },
    "professionalId": {
      "maxLength": 36
    }
  },
  "DecisionInput": {
    "reason": {
      "maxLength": 500
    }
  },
  "DisputeInput": {
    "text": {
      "maxLength": 1000
    }
  },
  "DocumentInput": {
    "uploadId": {
      "maxLength": 36
    }
  },
  "EmailChangeCodesInput": {
    "email": {
      "maxLength": 254
    },
    "challengeId": {
      "maxLength": 36
    }
  },
  "EmailChangeInput": {
    "challengeId": {
      "maxLength": 36
    },
    "email": {
      "maxLength": 254
    },
    "currentCode": {
      "maxLength": 40
    },
    "newCode": {
      "maxLength": 40
    }
  },
  "LookupInput": {
    "query": {
      "maxLength": 320
    }
  },
  "MarkReadInput": {
    "notificationId": {
      "maxLength": 36
    }
  },
  "MessageInput": {
    "text": {
      "maxLength": 1000
    },
    "photoId": {
      "maxLength": 36
    }
  },
  "OfferInput": {
    "priceCents": {
      "maximum": 200000,
      "minimum": 500
    },
    "durationMin": {
      "multipleOf": 5,
      "maximum": 480,
      "minimum": 15
    },
    "message": {
      "maxLength": 500
    }
  },
  "OfferVersion": {
    "id": {
      "maxLength": 36
    }
  },
  "PortfolioInput": {
    "uploadId": {
      "maxLength": 36
    },
    "caption": {
      "maxLength": 200
    }
  },
  "ProfileUpdate": {
    "bio": {
      "maxLength": 1000
    },
    "avatarId": {
      "maxLength": 36
    },
    "salonName": {
      "maxLength": 80
    },
    "premisesAddress": {
      "maxLength": 200
    },
    "premisesLat": {
      "maximum": 90,
      "minimum": -90
    },
    "premisesLng": {
      "maximum": 180,
      "minimum": -180
    },
    "areaLat": {
      "maximum": 90,
      "minimum": -90
    },
    "areaLng": {
      "maximum": 180,
      "minimum": -180
    },
    "areaRadiusKm": {
      "maximum": 50,
      "minimum": 1
    }
  },
  "ProposalInput": {
    "message": {
      "maxLength": 500
    }
  },
  "PushTokenInput": {
    "token": {
      "maxLength": 4096
    }
  },
  "ReadInput": {
    "sequence": {
      "minimum": 0
    }
  },
  "ReplyInput": {
    "text": {
      "maxLength": 1000
    }
  },
  "ReportInput": {
    "targetId": {
      "maxLength": 36
    },
    "reason": {
      "maxLength": 500
    }
  },
  "RequestInput": {
    "draftId": {
      "maxLength": 36
    },
    "invitedProfessionalId": {
      "maxLength": 36
    },
    "description": {
      "maxLength": 1000
    },
    "photoIds": {
      "maxItems": 5
    },
    "personCount": {
      "maximum": 6,
      "minimum": 1
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "addressText": {
      "maxLength": 200
    },
    "addressDetails": {
      "maxLength": 200
    },
    "travelRadiusKm": {
      "maximum": 30,
      "minimum": 2
    }
  },
  "RequestUpdate": {
    "description": {
      "maxLength": 1000
    },
    "notes": {
      "maxItems": 5
    },
    "photoIds": {
      "maxItems": 5
    },
    "personCount": {
      "maximum": 6,
      "minimum": 1
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "addressText": {
      "maxLength": 200
    },
    "addressDetails": {
      "maxLength": 200
    },
    "travelRadiusKm": {
      "maximum": 30,
      "minimum": 2
    }
  },
  "ReviewInput": {
    "stars": {
      "maximum": 5,
      "minimum": 1
    },
    "text": {
      "maxLength": 1000
    }
  },
  "SeenOffersInput": {
    "offers": {
      "maxItems": 100
    }
  },
  "SignInInput": {
    "challengeId": {
      "maxLength": 36
    },
    "email": {
      "maxLength": 254
    },
    "code": {
      "maxLength": 40
    }
  },
  "SignUpInput": {
    "signUpToken": {
      "maxLength": 1000
    },
    "displayName": {
      "maxLength": 80
    },
    "phone": {
      "maxLength": 40
    }
  },
  "TimeZoneInput": {
    "timeZone": {
      "maxLength": 100
    }
  },
  "WeeklyPeriod": {
    "weekday": {
      "maximum": 7,
      "minimum": 1
    }
  },
  "WorkingHours": {
    "periods": {
      "maxItems": 28
    }
  },
  "getAppointment": {
    "contactPeriodDays": 30
  },
  "searchPlaces": {
    "maxQueryLength": 200
  },
  "addPortfolioImage": {
    "maxImageCount": 30
  },
  "createRequest": {
    "maxLeadDays": 60
  },
  "updateRequest": {
    "maxNoteLength": 500
  },
  "getStatistics": {
    "factorStep": 5
  },
  "estimateAreaDemand": {
    "countStep": 5
  },
  "createBusyPeriod": {
    "maxDurationDays": 366
  },
  "saveWorkingHours": {
    "maxPeriodsPerWeekday": 4
  },
  "createUpload": {
    "maxBytes": 10485760
  }
} as const;
